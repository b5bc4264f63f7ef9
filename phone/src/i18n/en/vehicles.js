export default { field: 'Vehicle' };
