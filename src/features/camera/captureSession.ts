import { createStore } from 'zustand';
import { MAX_CAMERA_PAGE_COUNT, type SourceFile } from '@/domain/source';
import { createDocumentEngine, type DocumentEngine, type PageCorners } from '@/services/documentEngine';
import type { Services } from '@/services/services';
import { getCacheDirectory } from '@/storage/cacheDirectories';
import { createSerialQueue } from '@/storage/serialQueue';
import { orderFromTopLeft, WHOLE_PHOTO } from './cropGeometry';
import { readSavedPages, writeSavedPages, type CapturedPage } from './savedPages';

/** 12 megapixels at 4:3, which leaves about 300 DPI for a page that fills most of the photo. */
const MAX_PHOTO_SIDE_PIXELS = 4000;

interface CaptureState {
  pages: CapturedPage[];
  selectedIndex: number;
}

type CaptureServices = Pick<Services, 'createId' | 'engineTransport' | 'fileSystem' | 'imageConverter'>;

/** The pages of one document while they are photographed, and their temporary files. */
export class CaptureSession {
  readonly state = createStore<CaptureState>(() => ({ pages: [], selectedIndex: 0 }));

  private readonly directory: string;
  private readonly engine: DocumentEngine;
  private readonly enqueue = createSerialQueue();

  constructor(private readonly services: CaptureServices) {
    this.directory = getCacheDirectory(services.fileSystem, 'camera');
    this.engine = createDocumentEngine(services.engineTransport, services.createId);
  }

  /**
   * Writes the list of pages, for the launch after a kill. It never rejects, because the capture works without it.
   * Call it before the system camera opens, when Android is most likely to kill the app.
   */
  save(): Promise<void> {
    const { fileSystem } = this.services;
    return this.enqueue(() => writeSavedPages(fileSystem, this.state.getState().pages)).catch(() => {});
  }

  async restore(): Promise<void> {
    const pages = await readSavedPages(this.services.fileSystem);
    this.state.setState({ pages, selectedIndex: Math.max(0, pages.length - 1) });
  }

  async addPage(file: SourceFile): Promise<void> {
    const page = await this.preparePage(file);
    const { pages } = this.state.getState();
    if (pages.length >= MAX_CAMERA_PAGE_COUNT) return;
    this.state.setState({ pages: [...pages, page], selectedIndex: pages.length });
    await this.save();
  }

  async replaceSelectedPage(file: SourceFile): Promise<void> {
    // The selection can change while the photo is prepared.
    const { pages, selectedIndex } = this.state.getState();
    const oldUri = pages[selectedIndex]?.photo.uri;
    const newPage = await this.preparePage(file);
    this.state.setState((state) => ({
      pages: state.pages.map((page) => (page.photo.uri === oldUri ? newPage : page)),
    }));
    await this.save();
  }

  selectPage(selectedIndex: number): void {
    this.state.setState({ selectedIndex });
  }

  setCorners(corners: PageCorners): void {
    this.updateSelectedPage((page) => ({ ...page, corners }));
  }

  rotateSelectedPage(): void {
    this.updateSelectedPage((page) => ({ ...page, quarterTurns: (page.quarterTurns + 1) % 4 }));
  }

  moveSelectedPage(offset: -1 | 1): void {
    const { pages, selectedIndex } = this.state.getState();
    const targetIndex = selectedIndex + offset;
    if (targetIndex < 0 || targetIndex >= pages.length) return;
    const reorderedPages = [...pages];
    reorderedPages.splice(targetIndex, 0, ...reorderedPages.splice(selectedIndex, 1));
    this.state.setState({ pages: reorderedPages, selectedIndex: targetIndex });
  }

  removeSelectedPage(): void {
    const { pages, selectedIndex } = this.state.getState();
    this.state.setState({
      pages: pages.filter((_, index) => index !== selectedIndex),
      selectedIndex: Math.max(0, Math.min(selectedIndex, pages.length - 2)),
    });
    void this.save();
  }

  /** Writes each page cropped, upright and perspective-corrected, and returns the files in page order. */
  async rectifyPages(): Promise<string[]> {
    await this.save();
    const uris: string[] = [];
    for (const { photo, corners, quarterTurns } of this.state.getState().pages) {
      const targetUri = `${this.directory}page-${uris.length}.jpg`;
      await this.engine.rectifyPage(photo.uri, orderFromTopLeft(corners, quarterTurns), targetUri);
      uris.push(targetUri);
    }
    return uris;
  }

  /** Removes the session's files. It never rejects, because the next launch removes whatever stays. */
  removeFiles(): Promise<void> {
    return this.enqueue(() => this.services.fileSystem.remove(this.directory)).catch(() => {});
  }

  private async preparePage(file: SourceFile): Promise<CapturedPage> {
    const { createId, fileSystem, imageConverter } = this.services;
    await fileSystem.makeDirectory(this.directory);
    const photoUri = `${this.directory}${createId()}.jpg`;
    const photo = await imageConverter.convertToJpeg(file.uri, photoUri, MAX_PHOTO_SIDE_PIXELS);
    await fileSystem.remove(file.uri);
    const corners = await this.engine.detectPageCorners(photo.uri);
    return { photo, corners: corners ?? WHOLE_PHOTO, quarterTurns: 0 };
  }

  private updateSelectedPage(change: (page: CapturedPage) => CapturedPage): void {
    this.state.setState(({ pages, selectedIndex }) => ({
      pages: pages.map((page, index) => (index === selectedIndex ? change(page) : page)),
    }));
  }
}
