import type { PreviewApp } from './previewApp';

/** One screen in one state. The tour checks every scene, and the screenshots show it. */
export type Scene = {
  /** Kebab case, starting with the feature; it names the screenshot. */
  name: string;
  /** Query parameters of the preview. */
  parameters?: Record<string, string>;
  arrange(app: PreviewApp): Promise<void>;
};
