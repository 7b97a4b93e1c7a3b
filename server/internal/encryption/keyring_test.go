package encryption_test

import (
	"bytes"
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/internal/encryption"
)

var (
	oldKey    = "old:" + base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{1}, 32))
	newKey    = "new:" + base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{2}, 32))
	plaintext = []byte("alarm code 4821")
	rowID     = []byte("row 1")
)

func createKeyring(t testing.TB, keys ...string) *encryption.Keyring {
	keyring, err := encryption.NewKeyring(keys, "hash secret")
	require.NoError(t, err)
	return keyring
}

func TestCiphertextsHideThePlaintextAndDiffer(t *testing.T) {
	keyring := createKeyring(t, oldKey)

	ciphertext := keyring.Encrypt(plaintext, rowID)

	assert.NotContains(t, string(ciphertext), string(plaintext))
	assert.NotEqual(t, ciphertext, keyring.Encrypt(plaintext, rowID))
}

func TestEncryptUsesTheFirstKey(t *testing.T) {
	assert.True(t, bytes.HasPrefix(createKeyring(t, newKey, oldKey).Encrypt(plaintext, rowID), []byte("new:")))
}

func TestDecryptReadsAnOlderKey(t *testing.T) {
	ciphertext := createKeyring(t, oldKey).Encrypt(plaintext, rowID)

	actual, err := createKeyring(t, newKey, oldKey).Decrypt(ciphertext, rowID)

	require.NoError(t, err)
	assert.Equal(t, plaintext, actual)
}

func TestDecryptNamesAMissingKey(t *testing.T) {
	_, err := createKeyring(t, newKey).Decrypt(createKeyring(t, oldKey).Encrypt(plaintext, rowID), rowID)

	assert.ErrorContains(t, err, `"old"`)
}

func TestDecryptRefusesAnotherRowsCiphertext(t *testing.T) {
	keyring := createKeyring(t, oldKey)

	_, err := keyring.Decrypt(keyring.Encrypt(plaintext, rowID), []byte("row 2"))

	assert.Error(t, err)
}

func TestHashSurvivesKeyRotation(t *testing.T) {
	assert.Equal(t, createKeyring(t, oldKey).Hash("pin", "0042"), createKeyring(t, newKey).Hash("pin", "0042"))
}

func TestHashDependsOnPurposeAndSecret(t *testing.T) {
	keyring := createKeyring(t, oldKey)
	otherKeyring, err := encryption.NewKeyring([]string{oldKey}, "another hash secret")
	require.NoError(t, err)

	assert.NotEqual(t, keyring.Hash("pin", "0042"), keyring.Hash("token", "0042"))
	assert.NotEqual(t, keyring.Hash("pin", "0042"), otherKeyring.Hash("pin", "0042"))
}

func TestNewKeyringRefusesBadKeysWithoutQuotingThem(t *testing.T) {
	keyMaterial := strings.TrimPrefix(oldKey, "old:")
	for name, keys := range map[string][]string{
		"no key":      {},
		"no id":       {keyMaterial},
		"short key":   {"old:c2hvcnQ="},
		"not base64":  {oldKey + "!"},
		"repeated id": {oldKey, oldKey},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := encryption.NewKeyring(keys, "hash secret")

			require.Error(t, err)
			assert.NotContains(t, err.Error(), keyMaterial)
		})
	}
}

func FuzzDecrypt(f *testing.F) {
	keyring := createKeyring(f, oldKey)
	f.Add(keyring.Encrypt(plaintext, rowID))
	f.Add([]byte("old:"))
	f.Fuzz(func(t *testing.T, ciphertext []byte) {
		if actual, err := keyring.Decrypt(ciphertext, rowID); err == nil {
			require.Equal(t, plaintext, actual)
		}
	})
}
