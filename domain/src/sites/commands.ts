import { admins } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id } from '../api/fields';
import { updateCommand } from '../api/standard-commands';
import { siteFields, sites, siteSchema } from './site';

export const createSite = endpoint({
  name: 'sites.create',
  summary: 'Create site',
  method: 'POST',
  path: sites.path,
  status: 201,
  access: 'account',
  input: siteFields.extend({ id: id.optional() }),
  output: siteSchema,
});

export const updateSite = updateCommand(sites, admins, siteFields.partial().extend({ id }));
