import { codedError, failIfBroken, phone } from '../phone'

const join = (parts) => parts.map((part) => part.uri ?? part).join('/')

function need(condition, code) {
  if (!condition) throw codedError(code)
}

const needAccess = ({ uri }) =>
  need(!(phone.moduleCacheClosed && uri.includes('/module-cache/')), 'ERR_INVALID_PERMISSION')

export const Paths = { cache: { uri: 'file:///cache' } }

export class Directory {
  constructor(...parts) {
    this.uri = join(parts)
  }
  get exists() {
    return phone.folders.has(this.uri)
  }
  create({ idempotent } = {}) {
    need(idempotent || !this.exists, 'ERR_UNABLE_TO_CREATE')
    phone.folders.add(this.uri)
  }
  delete() {
    need(phone.folders.delete(this.uri), 'ERR_UNABLE_TO_DELETE')
    for (const uri of phone.files.keys())
      if (uri.startsWith(`${this.uri}/`)) phone.files.delete(uri)
  }
}

export class File {
  constructor(...parts) {
    this.uri = join(parts)
  }
  get exists() {
    return phone.files.has(this.uri)
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0
  }
  create() {
    need(
      !this.exists && phone.folders.has(this.uri.replace(/\/[^/]*$/, '')),
      'ERR_UNABLE_TO_CREATE',
    )
    phone.files.set(this.uri, Buffer.alloc(0))
  }
  write(text, { encoding } = {}) {
    failIfBroken('file-system', 'ERR_UNABLE_TO_WRITE')
    phone.files.set(this.uri, Buffer.from(text, encoding))
  }
  async bytes() {
    needAccess(this)
    need(this.exists, 'ERR_UNABLE_TO_READ')
    return new Uint8Array(phone.files.get(this.uri))
  }
  delete() {
    needAccess(this)
    need(phone.files.delete(this.uri), 'ERR_UNABLE_TO_DELETE')
  }
}
