export { Calendar } from './Calendar';
export { DragSource } from './DragSource';
