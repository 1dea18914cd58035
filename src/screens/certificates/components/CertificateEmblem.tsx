import Award from 'lucide-react-native/icons/award';
import { IconDisc } from '../../../components/IconDisc';

interface CertificateEmblemProps {
  isRevoked: boolean;
  size: number;
}

export function CertificateEmblem({ isRevoked, size }: CertificateEmblemProps) {
  return (
    <IconDisc
      icon={Award}
      shape="circle"
      size={size}
      tone={isRevoked ? 'neutral' : 'warning'}
    />
  );
}
