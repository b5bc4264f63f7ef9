export default { dialect: 'postgresql', schema: './src/models/tables.js', out: './migrations' };
