import { problem } from './problem';

export const notAPhoto = () => problem(400, 'not-a-photo', 'Send a JPEG picture as the body.');
