export {createFakePlatform, type FakePlatform} from './platform';
export {createFakeTokenStorage} from './tokenStorage';
