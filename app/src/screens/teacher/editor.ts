// Loaded apart, because it brings the libraries for dragging.
import '../../noEval'

export * from './RubricEditorScreen'
