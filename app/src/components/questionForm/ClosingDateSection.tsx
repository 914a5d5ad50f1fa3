import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatDate } from '../../i18n';
import { Chip, FieldError, SectionHeading } from '../common';
import { CLOSING_PRESETS, findPreset, getPresetDate } from './closingPresets';
import { DateTimeField } from './DateTimeField';

interface ClosingDateSectionProps {
  /** An ISO timestamp, `null` for no closing date, or '' while a typed date is incomplete. */
  closesAt: string | null;
  error: string | undefined;
  onChange: (closesAt: string | null) => void;
}

export function ClosingDateSection({ closesAt, error, onChange }: ClosingDateSectionProps) {
  const { t } = useTranslation('questionForm');
  const now = useNow();
  const [isPicking, setIsPicking] = useState(false);
  const selectedPreset = closesAt && !isPicking ? findPreset(closesAt, now) : undefined;
  const isCustom = closesAt !== null && selectedPreset === undefined;

  function selectFixedChoice(value: string | null) {
    setIsPicking(false);
    onChange(value);
  }

  function selectCustomDate(value: string) {
    setIsPicking(true);
    onChange(value);
  }

  return (
    <View className="mt-2 gap-2">
      <SectionHeading
        icon="calendar-clock-outline"
        title={t('closing.heading')}
        subtitle={
          closesAt
            ? t('closing.localTime', { date: formatDate(closesAt, 'full', now) })
            : t(isCustom ? 'closing.incomplete' : 'closing.noneHint')
        }
      />
      {/* Above the chips, because the space below them may be scrolled out of view. */}
      {isCustom && (
        <DateTimeField
          label={t('closing.field')}
          value={closesAt}
          minimumDate={now}
          hasError={error !== undefined}
          onChange={selectCustomDate}
        />
      )}
      {error !== undefined && <FieldError message={error} />}
      <View
        role="radiogroup"
        aria-label={t('closing.heading')}
        className="flex-row flex-wrap gap-x-1.5"
      >
        <Chip
          label={t('closing.none')}
          isSelected={closesAt === null}
          onPress={() => selectFixedChoice(null)}
        />
        {CLOSING_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`closing.presets.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => selectFixedChoice(getPresetDate(preset, now).toISOString())}
          />
        ))}
        <Chip
          label={t('closing.pick')}
          isSelected={isCustom}
          onPress={() => selectCustomDate(closesAt ?? getPresetDate('oneWeek', now).toISOString())}
        />
      </View>
    </View>
  );
}
