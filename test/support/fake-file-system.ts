import { phone, readFile } from './phone';

export const Paths = {
  get document() {
    return phone.documentDirectory;
  },
};

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
  }
}

export class File extends Entry {
  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return this.uri in phone.disk.files;
  }

  async bytes() {
    return readFile(this.uri).bytes;
  }

  async move(destination: File) {
    phone.disk.files[destination.uri] = readFile(this.uri);
    this.delete();
  }

  delete() {
    readFile(this.uri);
    delete phone.disk.files[this.uri];
    phone.onDiskChange();
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    const uris = Object.keys(phone.disk.files).filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }
}
