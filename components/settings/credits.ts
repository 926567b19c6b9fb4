/** The license of the rules text requires this exact wording. */
export const SRD_ATTRIBUTION =
  'This work includes material from the System Reference Document 5.2.1 (“SRD 5.2.1”) by Wizards of the Coast LLC, available at https://www.dndbeyond.com/srd. The SRD 5.2.1 is licensed under the Creative Commons Attribution 4.0 International License, available at https://creativecommons.org/licenses/by/4.0/legalcode.';

export const ADAPTATION_NOTICE =
  'The rules text has been adapted for this app. Castquill is 5E compatible, unofficial, and not affiliated with or endorsed by the publisher.';

export const FONT_CREDIT =
  'Cinzel by the Cinzel Project Authors and Inter by the Inter Project Authors, under the SIL Open Font License 1.1. Material Design Icons by Pictogrammers, under the Apache License 2.0.';

/** The dependencies in package.json, by the license that each declares. */
export const LIBRARIES_BY_LICENSE: Record<string, string[]> = {
  'MIT AND OFL-1.1': ['@expo-google-fonts/cinzel', '@expo-google-fonts/inter'],
  MIT: [
    '@expo/vector-icons',
    '@gorhom/bottom-sheet',
    '@hookform/resolvers',
    '@react-native-async-storage/async-storage',
    '@react-navigation/bottom-tabs',
    '@react-navigation/native',
    '@react-navigation/native-stack',
    '@reduxjs/toolkit',
    '@sentry/react-native',
    '@shopify/flash-list',
    'expo',
    'expo-asset',
    'expo-constants',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-font',
    'expo-haptics',
    'expo-image',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-linking',
    'expo-network',
    'expo-print',
    'expo-secure-store',
    'expo-sharing',
    'expo-splash-screen',
    'expo-status-bar',
    'expo-system-ui',
    'fastest-levenshtein',
    'lodash',
    'markdown-it',
    'openapi-fetch',
    'react',
    'react-hook-form',
    'react-native',
    'react-native-gesture-handler',
    'react-native-markdown-display',
    'react-native-pager-view',
    'react-native-paper',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-svg',
    'react-native-worklets',
    'react-redux',
    'use-latest-callback',
    'zod',
  ],
};
