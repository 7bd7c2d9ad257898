import { headcountField } from '@sro/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField, FormTimeField, IconButton } from '@/components/ui';
import { pillStyles } from '@/components/ui/field-frame';
import type { PartyInput } from '@/lib/board/forms';
import { useTranslation } from '@/lib/i18n';
import { hasMouse } from '@/lib/platform/desktop';
import { space } from '@/lib/theme';
import { HandlerPicker } from './handler-picker';
import { SideBySide } from './side-by-side';

interface PartyFieldsProps<Output> {
  control: Control<PartyInput, unknown, Output>;
  withCheckOut?: boolean;
  onSubmit(): void;
}

export function PartyFields<Output>({
  control,
  withCheckOut,
  onSubmit,
}: PartyFieldsProps<Output>): ReactNode {
  const { t } = useTranslation();
  const { field: handler } = useController({ control, name: 'handlerMembershipId' });
  const { field: headcount } = useController({ control, name: 'headcount' });
  const label = t('board.party.headcount');

  const stepper = (icon: 'minus' | 'plus', by: number) => {
    const next = (Number(headcount.value) || 0) + by;
    return (
      <IconButton
        icon={icon}
        ground="navyTint"
        label={t(by < 0 ? 'common.decrease' : 'common.increase', { label })}
        disabled={!headcountField.safeParse(next).success}
        onPress={() => headcount.onChange(String(next))}
      />
    );
  };

  return (
    <>
      <FormField
        control={control}
        name="headcount"
        label={label}
        inputMode="numeric"
        autoFocus={hasMouse}
        selectTextOnFocus
        onSubmit={onSubmit}
        right={
          <View style={[styles.steppers, pillStyles.endButton]}>
            {stepper('minus', -1)}
            {stepper('plus', 1)}
          </View>
        }
      />
      <HandlerPicker value={handler.value} onChange={handler.onChange} />
      <SideBySide>
        <FormTimeField
          control={control}
          name="checkIn"
          label={t('board.party.checkIn')}
          onSubmit={onSubmit}
        />
        {withCheckOut && (
          <FormTimeField
            control={control}
            name="checkOut"
            label={t('board.party.checkOut')}
            onSubmit={onSubmit}
          />
        )}
      </SideBySide>
    </>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', gap: space.xs },
});
