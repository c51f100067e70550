import allocation from '../../../assets/help/en/allocation.json';
import app from '../../../assets/help/en/app.json';
import basics from '../../../assets/help/en/basics.json';
import civil from '../../../assets/help/en/civil.json';
import civilOptions from '../../../assets/help/en/civilOptions.json';
import defence from '../../../assets/help/en/defence.json';
import procedures from '../../../assets/help/en/procedures.json';
import settlementCheck from '../../../assets/help/en/settlementCheck.json';

export const ENGLISH_ARTICLES = {
  ...allocation,
  ...app,
  ...basics,
  ...civil,
  ...civilOptions,
  ...defence,
  ...procedures,
  ...settlementCheck,
};
