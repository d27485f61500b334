import { useLocation, useNavigate } from 'react-router';

/** Goes back through the history, which keeps a list's filters, or to `list` from a page opened by its link. */
export function useGoBack(list: string): () => void | Promise<void> {
  const navigate = useNavigate();
  const isFirstPage = useLocation().key === 'default';
  return () => (isFirstPage ? navigate(list) : navigate(-1));
}
