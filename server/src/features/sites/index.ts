import { randomUUID } from 'node:crypto';
import { alreadyInSite, siteCreationClosed } from '@icm/domain/problems/accounts';
import { createSite, updateSite } from '@icm/domain/sites/commands';
import { sites } from '@icm/domain/sites/site';
import type { FeatureFactory } from '../../feature';
import { onAccountCall, onCommand } from '../../http/handlers';
import { beginEpoch } from '../../sync/epochs';
import { source } from '../../sync/source';
import { addMember } from '../users/membership';

export const sitesFeature: FeatureFactory = ({ settings }) => ({
  sources: [source(sites)],
  routes: [
    // A member's call goes to their own site, where a repeat finds its receipt.
    onAccountCall(createSite, ({ account, commitTo }, input) =>
      commitTo(account.site_id ?? input.id ?? randomUUID(), async (site) => {
        if (account.site_id) throw alreadyInSite();
        if (!settings.ALLOW_NEW_SITES) throw siteCreationClosed();

        await site.global.insertInto('site_directory').values({ site_id: site.id }).execute();
        await site.insertInto('site_versions').values({ site_id: site.id, version: 0 }).execute();
        await beginEpoch(site);
        const created = await site.insert(sites, { ...input, id: site.id });
        await addMember(site, account, 'admin');
        return created;
      }),
    ),

    onCommand(updateSite, (site, edit) => site.edit(sites, edit)),
  ],
});
