import { Share } from 'react-native';

export const textSharing = { label: 'Share', share: (message) => Share.share({ message }) };
