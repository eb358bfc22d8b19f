export { useIsCramped, useRoom } from '../ui/room';
