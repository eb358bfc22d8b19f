import { updateSite } from '@icm/domain/sites/commands';
import type { Site } from '@icm/domain/sites/site';
import { useState } from 'react';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useEditForm } from '../../forms/use-command-form';
import { useCan, useSite } from '../../session/hooks';
import { RowCard, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { TimezoneField } from './timezone-field';

function SiteDialog({ site, onClose }: { site: Site; onClose: () => void }) {
  const form = useEditForm(updateSite, site, site.name);
  return (
    <FormDialog form={form} title="Edit site" onClose={onClose}>
      <TextField form={form} name="name" label="Site name" />
      <TimezoneField form={form} name="timezone" label="Time zone" />
    </FormDialog>
  );
}

export function SiteCard() {
  const site = useSite();
  const [isEditing, setEditing] = useState(false);
  if (!useCan(updateSite) || !site) return null;
  return (
    <Section title="Site">
      <RowCard>
        <Row
          title={site.name}
          subtitle={site.timezone.replaceAll('_', ' ')}
          onPress={() => setEditing(true)}
        />
      </RowCard>
      {isEditing && <SiteDialog site={site} onClose={() => setEditing(false)} />}
    </Section>
  );
}
