export interface TextFile {
  name: string
  text: string
}

/** A file for another app. Android identifies its type by `mimeType`, iOS by the extension of `name`. */
export interface OutputFile extends TextFile {
  mimeType: string
}
