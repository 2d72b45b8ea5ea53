import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ProFeature } from './entitlement';

export type SongStackParamList = {
  SongList: undefined;
  SongEditor: { songId: string };
};

export type TabParamList = {
  Jam: undefined;
  ChordFactory: { isCustomOnly?: boolean } | undefined;
  Song: NavigatorScreenParams<SongStackParamList> | undefined;
  Settings: undefined;
};

export type LegalDocumentId = 'privacy' | 'terms' | 'notices';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Tour: undefined;
  Paywall: { feature?: ProFeature };
  /** Without `voicingId`, the route is the Custom Chord builder. */
  VoicingEditor: { voicingId?: string };
  MidiConnections: undefined;
  LegalDocument: { documentId: LegalDocumentId };
};
