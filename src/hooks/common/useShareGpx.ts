import { showErrorToast } from '../../components/feedback/show-toast.ts';
import { buildGpx, createGpxFileName, GPX_MIME_TYPE, type GpxContent } from '../../utils/gpx.ts';
import { useRuntime } from './useRuntime.ts';

/** Returns a function that offers a route or a trip as a GPX file through the share sheet. */
export function useShareGpx(): (content: GpxContent) => void {
  const { sharing } = useRuntime().services;

  return (content) => {
    sharing
      .shareFile(createGpxFileName(content.name), buildGpx(content), GPX_MIME_TYPE)
      .catch(showErrorToast);
  };
}
