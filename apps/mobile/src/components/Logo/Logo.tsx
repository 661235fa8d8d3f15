import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import logoImage from '../../../assets/logo.png';

interface LogoProps {
  /** The width and height. The default is 76. */
  size?: number;
}

export function Logo({ size = 76 }: LogoProps) {
  const { t } = useTranslation();

  return <Image source={logoImage} alt={t('appName')} style={{ width: size, height: size }} />;
}
