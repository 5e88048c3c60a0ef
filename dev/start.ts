import concurrently from 'concurrently'

// `raw` gives Expo the terminal, for its QR code and keys. The app keeps running if the server exits.
const { result } = concurrently([{ name: 'app', command: 'expo start --dev-client dev' }], { raw: true })

result.catch(() => {
  process.exitCode = 1
})
