import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Unreachable } from '../../sync/api';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Loading } from '../../ui/progress';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { usePicture } from './use-picture';

/** Fills its parent with the photo, or with why it cannot be shown. */
function Picture({ id, name, fit }: { id: string; name: string; fit: 'cover' | 'contain' }) {
  const { data: uri, error } = usePicture(id);
  if (uri) {
    return (
      <Image aria-label={name} source={{ uri }} resizeMode={fit} style={StyleSheet.absoluteFill} />
    );
  }
  if (!error) return <Loading />;
  return (
    <Stack gap="xs" align="center" pad="xs">
      <Icon shape={ImageOff} />
      <Text variant="tiny" color="muted" align="center">
        {error instanceof Unreachable ? 'Needs a connection' : 'Not sent yet'}
      </Text>
    </Stack>
  );
}

interface Props {
  ids: readonly string[];
  onRemove?: (id: string) => unknown;
}

/** Small pictures, each of which opens large. */
export function PhotoStrip({ ids, onRemove }: Props) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [openId, setOpenId] = useState<string>();
  const nameOf = (id: string) => `Photo ${ids.indexOf(id) + 1} of ${ids.length}`;
  if (ids.length === 0) return null;

  return (
    <Inline wrap>
      {ids.map((id) => (
        <Touchable
          key={id}
          aria-label={nameOf(id)}
          onPress={() => setOpenId(id)}
          style={[styles.frame, styles.thumbnail]}
        >
          <Picture id={id} name={nameOf(id)} fit="cover" />
        </Touchable>
      ))}
      {openId !== undefined && ids.includes(openId) && (
        <Dialog
          title={nameOf(openId)}
          onClose={() => setOpenId(undefined)}
          footer={
            onRemove && (
              <Button kind="danger" label="Remove photo" onPress={() => onRemove(openId)} />
            )
          }
        >
          <View style={[styles.frame, { height: height * 0.55 }]}>
            <Picture id={openId} name={nameOf(openId)} fit="contain" />
          </View>
        </Dialog>
      )}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  thumbnail: { width: 88, minHeight: 88 },
}));
