import { expect, it } from 'vitest'
import { commentChecker } from './flags'

const CLASS = ['Zoë Núñez', 'Will Park', 'Tom Lee', 'Sam Lee', '李明', 'Bo An', 'Ines Vale']
const flags = commentChecker(CLASS)(['Sam Lee'])

it.each([
  'You are an IDIOT',
  'this was sh1t',
  'what a fuuuucking mess',
  'Nobody likes you',
  'you’re so gross',
  'lazy and useless',
])('flags the insult in "%s"', (text) => expect(flags(text)).toEqual(['insult']))

it.each([
  'Great job - from tom',
  'zoe',
  'Thanks for helping Will',
  '很好，李明写的',
  'See you. -Bo',
  "Ines's idea was better",
])('flags the name in "%s"', (text) => expect(flags(text)).toEqual(['name']))

it.each([
  'Sam Lee explained the analysis to the class, and passed the assessment.',
  'Will you share sooner? It will help at the park.',
  'An excellent talk on Scunthorpe. Tomorrow, slow down.',
  'The fat content slide was the clearest.',
])('leaves "%s" alone', (text) => expect(flags(text)).toEqual([]))
