// Package encryption protects data at rest with AES-GCM and keyed hashes.
package encryption

import (
	"bytes"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"regexp"
	"strings"
)

const (
	keyByteCount   = 32
	keyIDSeparator = ":"
)

var keyIDPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,32}$`)

// Keyring encrypts with its current key and decrypts with any of its keys.
// A ciphertext is the key id, a colon, the nonce and the sealed data.
type Keyring struct {
	currentKeyID string
	ciphers      map[string]cipher.AEAD
	hashSecret   []byte
}

// NewKeyring parses keys of the form "id:base64". The first is the current key.
// hashSecret is separate because a stored hash cannot be rotated.
func NewKeyring(keys []string, hashSecret string) (*Keyring, error) {
	if len(keys) == 0 {
		return nil, errors.New("at least one encryption key is required")
	}
	keyring := &Keyring{ciphers: map[string]cipher.AEAD{}, hashSecret: []byte(hashSecret)}
	for index, key := range keys {
		keyID, keyCipher, err := parseKey(key)
		if err != nil {
			return nil, fmt.Errorf("encryption key at index %d: %w", index, err)
		}
		if keyring.ciphers[keyID] != nil {
			return nil, fmt.Errorf("encryption key id %q is repeated", keyID)
		}
		keyring.ciphers[keyID] = keyCipher
		if index == 0 {
			keyring.currentKeyID = keyID
		}
	}
	return keyring, nil
}

func parseKey(key string) (string, cipher.AEAD, error) {
	keyID, encodedKey, _ := strings.Cut(strings.TrimSpace(key), keyIDSeparator)
	keyBytes, err := base64.StdEncoding.DecodeString(encodedKey)
	if err != nil || len(keyBytes) != keyByteCount || !keyIDPattern.MatchString(keyID) {
		return "", nil, fmt.Errorf("expected an id of letters and digits, a colon and %d bytes in base64", keyByteCount)
	}
	block, err := aes.NewCipher(keyBytes)
	if err != nil {
		return "", nil, err
	}
	keyCipher, err := cipher.NewGCMWithRandomNonce(block)
	return keyID, keyCipher, err
}

// CurrentPrefix returns the bytes that begin every ciphertext of the current key.
func (k *Keyring) CurrentPrefix() []byte {
	return []byte(k.currentKeyID + keyIDSeparator)
}

// Encrypt seals plaintext. Decrypt needs the same associatedData, so passing a
// row's id keeps the ciphertext from being copied into another row.
func (k *Keyring) Encrypt(plaintext, associatedData []byte) []byte {
	return k.ciphers[k.currentKeyID].Seal(k.CurrentPrefix(), nil, plaintext, associatedData)
}

// Decrypt opens a ciphertext made by Encrypt with any key of the keyring.
func (k *Keyring) Decrypt(ciphertext, associatedData []byte) ([]byte, error) {
	keyID, sealed, _ := bytes.Cut(ciphertext, []byte(keyIDSeparator))
	keyCipher := k.ciphers[string(keyID)]
	if keyCipher == nil {
		return nil, fmt.Errorf("decrypt: key id %.32q is not in the keyring", keyID)
	}
	plaintext, err := keyCipher.Open(nil, nil, sealed, associatedData)
	if err != nil {
		return nil, fmt.Errorf("decrypt with key id %q: %w", keyID, err)
	}
	return plaintext, nil
}

// Hash returns the HMAC-SHA256 of value. purpose is a constant such as "pin",
// which keeps a hash made for one use from being valid for another.
func (k *Keyring) Hash(purpose, value string) []byte {
	mac := hmac.New(sha256.New, k.hashSecret)
	mac.Write([]byte(purpose + "\x00" + value))
	return mac.Sum(nil)
}
