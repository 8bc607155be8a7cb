export { access } from './access';
export { common } from './common';
export { shell } from './shell';
