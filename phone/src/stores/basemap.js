const COAST_ONLY = { expressways: [], towns: [] };

export const useBasemap = () => COAST_ONLY;
