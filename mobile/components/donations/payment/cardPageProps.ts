export interface CardPageProps {
  url: string;
  title: string;
  /** Called with the address of each page that it reaches, as far as it may know. */
  onArrive: (url: string) => void;
}
