export { DialogHeader } from '../ui/DialogHeader';
