const LOOKS = {
  dim: { tone: 'off', width: 3, layer: 0 },
  dashed: { tone: 'quiet', width: 2.5, layer: 1, dashes: [2, 6] },
  lit: { tone: 'action', width: 4.5, layer: 2 },
};

export const lookOf = ({ look = 'lit' }) => LOOKS[look];

export const lowestFirst = (lines) => [...lines].sort((a, b) => lookOf(a).layer - lookOf(b).layer);
