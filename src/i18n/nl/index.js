import account from './account.json';
import card from './card.json';
import claims from './claims.json';
import common from './common.json';
import errors from './errors.json';
import map from './map.json';
import sessions from './sessions.json';
import transactions from './transactions.json';

export default {
  account,
  card,
  claims,
  common,
  errors,
  map,
  sessions,
  transactions,
};
