import { Outlet } from 'react-router';
import { NotFoundState } from '../components/NotFoundState';
import { useOrganisation } from '../session/useOrganisation';

export function BrandLayout() {
  return useOrganisation().type === 'brand' ? <Outlet /> : <NotFoundState />;
}
