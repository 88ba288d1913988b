// One file per feature. The export name is the key prefix: t('common.cancel').
export {default as categories} from './categories.json';
export {default as common} from './common.json';
export {default as location} from './location.json';
export {default as sync} from './sync.json';
