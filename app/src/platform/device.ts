import type { Platform as ApiPlatform } from '@local-seo/core/api/auth';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

export const platform: ApiPlatform = Platform.OS === 'ios' ? 'ios' : 'android';

/** How this device appears in the list of signed-in devices. */
export const deviceName = () => (Device.modelName ?? 'Phone').slice(0, 100);
