export { access } from './access';
export { common } from './common';
export { reports } from './reports';
export { reviews } from './reviews';
export { shell } from './shell';
