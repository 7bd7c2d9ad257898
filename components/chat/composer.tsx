import {
  bodyField,
  intent,
  MAX_MESSAGE_LETTERS,
  memberName,
  othersIn,
  type Membership,
  type Message,
} from '@sro/domain';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Button, IconButton, ListRow, Notice } from '@/components/ui';
import { mentionOffers, mentionsIn, withMention } from '@/lib/chat/mentions';
import { useAttach, type Attach } from '@/lib/chat/use-attach';
import { summaryOf } from '@/lib/chat/words';
import { errorText } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useEnterKey } from '@/lib/platform/enter-key';
import { useRows, useStore } from '@/lib/store';
import { colors, fonts, radius, shadows, sizes, space } from '@/lib/theme';
import { AttachTray } from './attach-tray';

/** Unsent text by member and chat, so that leaving a chat loses nothing. */
const drafts = new Map<string, string>();

/** A phone's input grows by itself; a browser's is told how many lines to show. */
const linesFor = (text: string) =>
  Platform.OS === 'web' ? Math.min(5, text.split('\n').length + Math.floor(text.length / 60)) : undefined;

interface ComposerProps {
  roomId: string;
  replyTo: Message | undefined;
  onEndReply(): void;
  onSent(): void;
}

export function Composer({ roomId, replyTo, onEndReply, onSent }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { me, act, newId } = useStore();
  const draftKey = me.id + roomId;
  const [text, setText] = useState(() => drafts.get(draftKey) ?? '');
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const [attaching, setAttaching] = useState(false);
  const input = useRef<TextInput>(null);
  const people = useRows((rows) => othersIn(rows, roomId, me.id).filter(({ active }) => active));
  const quotedName = useRows((rows) => replyTo && memberName(rows, replyTo.senderId));
  const queueFile = useAttach(roomId, replyTo?.id);
  const problem = bodyField.safeParse(text).error?.issues[0]?.message;
  const sendable = !problem && text.trim() !== '';
  const offers = mentionOffers(text, people);

  useEffect(() => void drafts.set(draftKey, text), [draftKey, text]);
  useEffect(() => void (replyTo && input.current?.focus()), [replyTo]);

  async function send() {
    if (!sendable) return;
    setText('');
    const message = {
      roomId,
      body: text,
      replyToId: replyTo?.id,
      mentions: mentionsIn(text, people, pickedIds),
    };
    const { ok } = await act(intent('messages', 'send', { id: newId(), kind: 'text', ...message }));
    if (!ok) return setText((since) => text + since);
    setPickedIds([]);
    onSent();
  }
  const enterKey = useEnterKey(send);

  const attach: Attach = async (file, kind) => {
    const queued = await queueFile(file, kind);
    if (queued) {
      setAttaching(false);
      onSent();
    }
    return queued;
  };

  function mention(person: Membership) {
    setText(withMention(text, person));
    setPickedIds([...pickedIds, person.id]);
    input.current?.focus();
  }

  const tooLong = t('chat.message.tooLong', { limit: MAX_MESSAGE_LETTERS.toLocaleString('en') });
  return (
    <>
      {offers.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.offers}>
          {offers.map((person) => (
            <Button
              key={person.id}
              compact
              variant="secondary"
              label={person.displayName}
              aria-label={t('chat.message.mention', { name: person.displayName })}
              onPress={() => mention(person)}
            />
          ))}
        </ScrollView>
      )}
      {replyTo && (
        <ListRow
          icon="corner-up-left"
          title={t('chat.message.replyingTo', { name: quotedName })}
          subtitle={[...summaryOf(t, replyTo).replace(/\s+/g, ' ')].slice(0, 60).join('')}
          actions={<IconButton icon="x" label={t('chat.message.cancelReply')} onPress={onEndReply} />}
        />
      )}
      {problem && (
        <Notice tone="crimson" text={problem === 'too_long' ? tooLong : (errorText(problem) ?? '')} />
      )}
      {attaching && <AttachTray attach={attach} />}
      <View style={styles.row}>
        <View style={styles.pill}>
          <IconButton
            icon={attaching ? 'x' : 'paperclip'}
            label={t('chat.media.attach')}
            aria-expanded={attaching}
            onPress={() => setAttaching(!attaching)}
          />
          <TextInput
            ref={input}
            multiline
            numberOfLines={linesFor(text)}
            aria-label={t('chat.message.input')}
            placeholder={t('chat.message.input')}
            placeholderTextColor={colors.muted}
            enterKeyHint="send"
            maxFontSizeMultiplier={1.6}
            value={text}
            onChangeText={setText}
            style={styles.input}
            {...enterKey}
          />
        </View>
        <IconButton
          icon="send"
          color="white"
          ground="navy"
          label={t('chat.message.send')}
          disabled={!sendable}
          onPress={send}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offers: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 2,
    paddingRight: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    ...fonts.regular,
    flex: 1,
    maxHeight: 132,
    paddingVertical: 11,
    fontSize: 16,
    lineHeight: 22,
    color: colors.ink,
  },
  send: { width: sizes.control, height: sizes.control, ...shadows.card },
});
