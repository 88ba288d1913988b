// One file per feature. The export name is the key prefix: t('common.cancel').
export {default as categories} from './categories.json';
export {default as common} from './common.json';
export {default as legal} from './legal.json';
export {default as location} from './location.json';
export {default as placeDetail} from './placeDetail.json';
export {default as pro} from './pro.json';
export {default as profile} from './profile.json';
export {default as savedPlaces} from './savedPlaces.json';
export {default as savePlace} from './savePlace.json';
export {default as search} from './search.json';
export {default as signIn} from './signIn.json';
export {default as sync} from './sync.json';
export {default as tabs} from './tabs.json';
export {default as visits} from './visits.json';
