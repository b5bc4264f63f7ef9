import { number } from '../format';

export default {
  credit: '© OpenStreetMap contributors',
  scale: (metres) => (metres < 1000 ? `${metres} m` : `${number(metres / 1000)} km`),
};
