import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { getCardMuteReason } from '../../../entitlement/locks';
import { useIsPro, useVoicings } from '../../../hooks/useStores';
import type { ChordCard } from '../../../types/song';
import { formatCount } from '../../../utils/text';

export function MutedCardsNotice({ cards }: { cards: ChordCard[] }): ReactElement | null {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const voicingsById = useVoicings((state) => state.voicingsById);
  const muteReasons = cards
    .map((card) => getCardMuteReason(card, voicingsById, isPro))
    .filter((reason) => reason !== null);
  if (muteReasons.length === 0) return null;

  return (
    <Notice
      icon="volume-off"
      message={`${formatCount(muteReasons.length, 'chord')} muted without Pro. Nothing was deleted.`}
    >
      <Button
        label="Unlock"
        accessibilityLabel="Unlock muted chords"
        onPress={() => navigation.navigate('Paywall', { feature: muteReasons[0] })}
      />
    </Notice>
  );
}
