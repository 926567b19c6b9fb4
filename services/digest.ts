import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export function calculateDigest(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
