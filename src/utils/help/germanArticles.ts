import allocation from '../../../assets/help/de/allocation.json';
import app from '../../../assets/help/de/app.json';
import basics from '../../../assets/help/de/basics.json';
import civil from '../../../assets/help/de/civil.json';
import civilOptions from '../../../assets/help/de/civilOptions.json';
import defence from '../../../assets/help/de/defence.json';
import procedures from '../../../assets/help/de/procedures.json';
import settlementCheck from '../../../assets/help/de/settlementCheck.json';

export const GERMAN_ARTICLES = {
  ...allocation,
  ...app,
  ...basics,
  ...civil,
  ...civilOptions,
  ...defence,
  ...procedures,
  ...settlementCheck,
};
