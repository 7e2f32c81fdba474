import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Plug from 'lucide-react-native/icons/plug';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';

import type { ParamsOf, ScreenName } from '../../navigation/screens';
import { plural } from '../../platform/format';
import { useCan, useMe } from '../../platform/session';
import type { IconShape } from '../../ui/icon';
import { useGroups, useLocations } from '../locations/queries';

/** A screen that needs no params. */
type PlainScreen = {
  [Name in ScreenName]: Partial<ParamsOf<Name>> extends ParamsOf<Name> ? Name : never;
}[ScreenName];

interface Entry {
  /** Its title names the row. */
  screen: PlainScreen;
  icon: IconShape;
  about: string;
  hidden?: boolean;
}

/** Every row of Settings, in order. */
export function useSections(): Record<string, Entry[]> {
  const { limited, hasLocations } = useMe().workspace;
  const isOwner = useCan('owner');
  const managesAll = useCan('manager', { wholeWorkspace: true });
  const locations = useLocations().data?.length;
  const groups = useGroups().data?.length;
  return {
    Business: [
      {
        screen: 'Locations',
        icon: MapPin,
        about: locations ? plural(locations, 'active location') : 'Import, archive or delete',
      },
      {
        screen: 'Groups',
        icon: Folder,
        about: groups ? plural(groups, 'group') : 'Total a client, region or brand',
      },
      { screen: 'Connections', icon: Plug, about: 'Connect, and allow replies', hidden: limited },
      { screen: 'Orders', icon: Receipt, about: 'Purchases and receipts' },
    ],
    Preferences: [
      { screen: 'Notifications', icon: Bell, about: 'Which alerts you get' },
      {
        screen: 'ReplySettings',
        icon: MessageSquare,
        about: 'Tone, sign-off and approval',
        hidden: !managesAll,
      },
      { screen: 'SavedReplies', icon: Bookmark, about: 'Answers to use again' },
      {
        screen: 'Reports',
        icon: FileText,
        about: 'PDFs, client links, emails and branding',
        hidden: !hasLocations,
      },
    ],
    Access: [
      {
        screen: 'Team',
        icon: Users,
        about: isOwner ? 'Invite colleagues and clients' : 'Your role in this workspace',
      },
      {
        screen: 'Activity',
        icon: History,
        about: 'Who did what, and when',
        hidden: !managesAll,
      },
      { screen: 'ApiTokens', icon: KeyRound, about: 'Read your figures from your own tools' },
    ],
  };
}
