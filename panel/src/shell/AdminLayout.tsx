import { Outlet } from 'react-router';
import { NotFoundState } from '../components/NotFoundState';
import { useSession } from '../session/useSession';

export function AdminLayout() {
  return useSession().user.isAdmin ? <Outlet /> : <NotFoundState />;
}
