import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconGlyph } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import {
  Building,
  Car,
  Construction,
  Droplets,
  Flame,
  Headset,
  House,
  Landmark,
  PawPrint,
  Recycle,
  Shield,
  Trees,
  Zap,
} from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import type { Contact } from '@/domain/api-types';

const ICONS_BY_ID: [RegExp, IconGlyph][] = [
  [/^311/, Headset],
  [/public-works/, Construction],
  [/police/, Shield],
  [/parking/, Car],
  [/forestry|park|recreation/, Trees],
  [/water/, Droplets],
  [/building|planning/, Building],
  [/housing|homeless/, House],
  [/animal/, PawPrint],
  [/fire/, Flame],
  [/recology/, Recycle],
  [/pge/, Zap],
];

export function ContactAvatar({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { id, district } = contact;

  if (district === null) {
    return (
      <IconCircle glyph={ICONS_BY_ID.find(([pattern]) => pattern.test(id))?.[1] ?? Landmark} />
    );
  }
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-primaryContainer"
    >
      <Text weight="bold" color="link" allowFontScaling={false}>
        {t('contacts.districtBadge', { district })}
      </Text>
    </View>
  );
}
