import { toPlainText } from '@/domain/markdown/plainText';
import type { SurfaceLabels } from '../protocol';
import type { Section } from './sections';

function createButton(className: string, onClick: () => void): HTMLButtonElement {
  const button = Object.assign(document.createElement('button'), { type: 'button', className });
  button.addEventListener('click', onClick);
  return button;
}

/** The controls that move between the sections of a long document. They are hidden for a single section. */
export class SectionBar {
  readonly element = Object.assign(document.createElement('nav'), { className: 'section-bar' });
  /** Stands below the section's text. */
  readonly continueButton: HTMLButtonElement;
  private readonly select = document.createElement('select');
  private readonly previousButton: HTMLButtonElement;
  private readonly nextButton: HTMLButtonElement;

  constructor(labels: SurfaceLabels, onSelect: (sectionIndex: number) => void) {
    this.previousButton = createButton('section-previous', () => onSelect(this.select.selectedIndex - 1));
    this.nextButton = createButton('section-next', () => onSelect(this.select.selectedIndex + 1));
    this.continueButton = createButton('section-continue', () => this.nextButton.click());
    this.continueButton.textContent = labels.nextSection;
    this.previousButton.setAttribute('aria-label', labels.previousSection);
    this.nextButton.setAttribute('aria-label', labels.nextSection);
    this.select.setAttribute('aria-label', labels.section);
    this.select.addEventListener('change', () => onSelect(this.select.selectedIndex));
    this.element.append(this.previousButton, this.select, this.nextButton);
  }

  update(sections: Section[], currentIndex: number): void {
    const options = sections.map(({ title }, index) => {
      const parts = [`${index + 1} / ${sections.length}`, toPlainText(`# ${title}`).trim()];
      return new Option(parts.filter(Boolean).join(' · '));
    });
    this.select.replaceChildren(...options);
    this.select.selectedIndex = currentIndex;
    this.element.hidden = sections.length === 1;
    this.previousButton.disabled = currentIndex === 0;
    this.nextButton.disabled = currentIndex === sections.length - 1;
    this.continueButton.hidden = this.nextButton.disabled;
  }
}
