import AsyncStorage from '@react-native-async-storage/async-storage'

import { Storage } from '../../app/services/storage'
import { readStoredValue } from '../support/storedState'

const hasCount = value => 'count' in value

let storage

beforeEach(() => {
  storage = new Storage()
})

describe('writing', () => {
  it('adds the schemaVersion', async () => {
    await storage.write('a', { count: 1 })

    expect(await readStoredValue('a')).toEqual({ schemaVersion: 1, count: 1 })
  })

  it('removes the key of a null value', async () => {
    await AsyncStorage.setItem('a', '{}')

    await storage.write('a', null)

    expect(await storage.listKeys()).toEqual([])
  })

  it('keeps call order when an earlier write is slower', async () => {
    AsyncStorage.setItem.mockImplementationOnce(async (key, text) => {
      await new Promise(resolve => setTimeout(resolve, 100))
      await AsyncStorage.multiSet([[key, text]])
    })

    storage.write('a', { count: 1 })
    storage.write('a', { count: 2 })
    await jest.advanceTimersByTimeAsync(100)

    expect(await readStoredValue('a')).toMatchObject({ count: 2 })
  })

  it('stops a sequence at its first failure', async () => {
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error('I/O error'))

    const pendingWrite = storage.writeInOrder(Object.entries({ a: { count: 1 }, b: null, c: { count: 3 } }))

    await expect(pendingWrite).rejects.toThrow('I/O error')
    expect(await storage.listKeys()).toEqual(['a'])
  })

  it('skips a value that it has just written', async () => {
    await storage.write('a', { count: 1 })

    await storage.write('a', { count: 1 })

    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1)
  })

  it('writes the same value again after a failed write', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'))

    await Promise.allSettled([storage.write('a', { count: 1 }), storage.write('a', { count: 1 })])

    expect(await storage.listKeys()).toEqual(['a'])
  })
})

describe('reading', () => {
  it('waits for a pending write', async () => {
    storage.write('a', { count: 1 })

    expect(await storage.read('a', hasCount)).toEqual({ value: { count: 1 }, isCorrupt: false })
  })

  it('rejects on an I/O error', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'))

    await expect(storage.read('a', hasCount)).rejects.toThrow('I/O error')
  })

  it('reports corrupt, valid and missing values separately', async () => {
    await AsyncStorage.setItem('a', '{"count"')
    await storage.write('b', { count: 2 })

    expect(await storage.readMany(['a', 'b', 'c'], hasCount)).toEqual([
      { value: null, isCorrupt: true },
      { value: { count: 2 }, isCorrupt: false },
      { value: null, isCorrupt: false },
    ])
  })
})

describe('removeAllExcept', () => {
  it('also removes the key of a pending write', async () => {
    storage.write('a', { count: 1 })
    storage.write('b', { count: 2 })

    await storage.removeAllExcept(['a'])

    expect(await storage.listKeys()).toEqual(['a'])
  })

  it('allows a removed value to be written again', async () => {
    await storage.write('a', { count: 1 })
    await storage.removeAllExcept([])

    await storage.write('a', { count: 1 })

    expect(await storage.listKeys()).toEqual(['a'])
  })
})
