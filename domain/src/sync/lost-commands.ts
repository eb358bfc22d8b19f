import { z } from 'zod';
import { everyone } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id, text } from '../api/fields';

export const mostCommandsChecked = 1000;

const sentCommand = z.object({ user_id: id, key: text(255) });

/** A colleague may ask, for a shared device. They learn only whether a key that they hold is known. */
export const findLostCommands = endpoint({
  name: 'sync.find_lost',
  summary: 'Ask which of these commands the server has no receipt for',
  method: 'POST',
  path: '/api/sync/lost',
  access: everyone,
  input: z.object({ commands: z.array(sentCommand).max(mostCommandsChecked) }),
  output: z.object({ epoch: id, lost: z.array(sentCommand) }),
});
