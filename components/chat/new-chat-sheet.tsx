import { compareNames, matchesName } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, MultiChoice, SearchField, Sheet, Text } from '@/components/ui';
import { useStartChat } from '@/lib/chat/use-start-chat';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';

export function NewChatSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const startChat = useStartChat();
  const [query, setQuery] = useState('');
  const [picked, setPicked] = useState<string[]>([]);
  const [busy, setBusy] = useState(false);
  const options = useRows((rows) => rows.all('memberships'))
    .filter(({ id, active }) => active && id !== me.id)
    .filter(({ id, displayName }) => picked.includes(id) || matchesName(displayName, query))
    .sort((a, b) => compareNames(a.displayName, b.displayName))
    .map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      detail: t(`common.roles.${role}`),
    }));

  async function start() {
    setBusy(true);
    if (await startChat(picked)) onClose();
    setBusy(false);
  }

  const label =
    picked.length > 1 ? t('chat.new.startGroup', { count: picked.length + 1 }) : t('chat.new.start');
  return (
    <Sheet
      title={t('chat.new.title')}
      subtitle={t('chat.new.hint')}
      onClose={onClose}
      footer={<Button label={label} disabled={picked.length === 0} busy={busy} onPress={start} />}
    >
      <SearchField label={t('chat.new.search')} value={query} onChangeText={setQuery} />
      <MultiChoice
        hideLabel
        label={t('chat.members')}
        options={options}
        value={picked}
        onChange={setPicked}
      />
      {options.length === 0 && <Text color="muted">{t('chat.new.nobody')}</Text>}
    </Sheet>
  );
}
