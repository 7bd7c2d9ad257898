import type { ReactNode } from 'react';
import { ACTIONS, intent, type Room } from '@sro/domain';
import { z } from 'zod';
import { FormField, FormStepper, Notice, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { freeName } from '@/lib/settings/free-name';
import { placeRoom } from '@/lib/settings/room-order';
import { EditFooter } from './edit-footer';

interface RoomSheetProps {
  room: Room;
  /** All rooms, in board order. */
  rooms: Room[];
  onClose(): void;
}

export function RoomSheet({ room, rooms, onClose }: RoomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { act } = useStore();
  const { id, label } = room;
  const others = rooms.filter((other) => other.id !== id).map((other) => other.label);
  const schema = z.object({
    label: freeName(ACTIONS.rooms.create.schema.shape.label, others),
    place: z.int(),
  });
  const form = useZodForm(schema, { label, place: rooms.indexOf(room) + 1 });
  const { isDirty, dirtyFields } = form.formState;
  const occupied = room.status === 'occupied';

  const save = form.handleSubmit(async (values) => {
    const changes = [
      ...(dirtyFields.label ? [{ id, label: values.label }] : []),
      ...(dirtyFields.place ? placeRoom(rooms, id, values.place - 1) : []),
    ];
    if ((await act(...changes.map((change) => intent('rooms', 'update', change)))).ok) onClose();
  });
  const archive = {
    title: t('settings.rooms.archiveTitle', { label }),
    message: t('settings.rooms.archiveMessage'),
    run: async () => (await act(intent('rooms', 'archive', { id }))).ok && onClose(),
  };

  return (
    <Sheet
      title={t('settings.rooms.room', { label })}
      onClose={onClose}
      dirty={isDirty}
      footer={<EditFooter onSave={save} archive={occupied ? undefined : archive} />}
    >
      <FormField control={form.control} name="label" label={t('settings.rooms.label')} onSubmit={save} />
      <FormStepper
        control={form.control}
        name="place"
        label={t('settings.rooms.place')}
        min={1}
        max={rooms.length}
        format={(place) => t('settings.rooms.placeValue', { place, count: rooms.length })}
      />
      {occupied && <Notice tone="navy" text={t('settings.rooms.occupied')} />}
    </Sheet>
  );
}
