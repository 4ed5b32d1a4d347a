import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';

const CAPTURE_MODES = ['one', 'several'] as const;

export type CaptureMode = (typeof CAPTURE_MODES)[number];

interface CaptureModePickerProps {
  value: CaptureMode;
  onChange: (mode: CaptureMode) => void;
}

export function CaptureModePicker({ value, onChange }: CaptureModePickerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t('camera.modeLabel')}
      className="flex-row flex-wrap justify-center gap-x-1.5 pt-3"
    >
      {CAPTURE_MODES.map((mode) => (
        <Chip
          key={mode}
          label={t(`camera.modes.${mode}`)}
          isSelected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  );
}
