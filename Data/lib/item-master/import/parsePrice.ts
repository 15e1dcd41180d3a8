export {
  isNumberText,
  parseNumber,
  parsePrice,
} from '../../tables/parseNumber';
