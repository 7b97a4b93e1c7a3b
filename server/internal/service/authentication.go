package service

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// An AuthSession's last use is written at most this often, which keeps polling read-only.
const authSessionUseResolution = time.Hour

var errInvalidCredentials = model.NewError(model.CodeInvalidCredentials, "That e-mail or password isn't right.")

// Authentication is the result of signing in.
type Authentication struct {
	Token string
	User  model.User
}

// SignUp creates an account with its singletons, and signs it in.
func (s *Service) SignUp(ctx context.Context, email, password string) (authentication Authentication, err error) {
	email = model.NormalizeEmail(email)
	problems := model.FieldErrors{}
	problems.CheckEmail("email", email)
	problems.CheckPassword("password", password)
	if err := problems.ToError(); err != nil {
		return authentication, err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return authentication, err
	}

	user := model.User{
		ID: uuid.New(), Email: email, PasswordHash: passwordHash,
		SubscriptionStatus: model.SubscriptionNone, CreatedAt: s.clock.Now(),
	}
	err = s.store.Transaction(ctx, func(tx *storage.Store) error {
		if err := tx.CreateUser(ctx, user); err != nil {
			return err
		}
		if err := s.createSingletons(ctx, tx, user.ID); err != nil {
			return err
		}
		authentication, err = s.startAuthSession(ctx, tx, user)
		return err
	})
	return authentication, err
}

// SignIn starts an AuthSession. Its answer does not reveal whether email has an account.
func (s *Service) SignIn(ctx context.Context, email, password, clientAddress string) (authentication Authentication, err error) {
	email = model.NormalizeEmail(email)
	var user model.User
	err = s.limitFailures(ctx, func() (err error) {
		user, err = s.findUserByCredentials(ctx, email, password)
		return err
	}, s.newNetworkLimit(clientAddress), s.newSignInLimit(email))
	if err != nil {
		return authentication, err
	}
	err = s.store.Transaction(ctx, func(tx *storage.Store) error {
		if err := lockUserWithSamePassword(ctx, tx, user); err != nil {
			return err
		}
		authentication, err = s.startAuthSession(ctx, tx, user)
		return err
	})
	return authentication, err
}

func (s *Service) findUserByCredentials(ctx context.Context, email, password string) (model.User, error) {
	user, err := s.store.GetUserByEmail(ctx, email)
	if model.HasErrorCode(err, model.CodeNotFound) {
		s.simulatePasswordCheck(password)
		return user, errInvalidCredentials
	}
	if err == nil && !isPasswordCorrect(user.PasswordHash, password) {
		return user, errInvalidCredentials
	}
	return user, err
}

// SignOut revokes the token of the principal's device.
func (s *Service) SignOut(ctx context.Context, principal model.Principal) error {
	return s.store.DeleteAuthSession(ctx, principal.User.ID, principal.AuthSessionID)
}

// ParseToken checks token's signature and returns the id of the AuthSession that it names.
func (s *Service) ParseToken(token string) (authSessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.config.Secrets.JWTSecret), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name})); err != nil {
		return uuid.Nil, model.ErrUnauthenticated
	}
	if authSessionID, err = uuid.Parse(claims.ID); err != nil {
		return uuid.Nil, model.ErrUnauthenticated
	}
	return authSessionID, nil
}

// Authenticate returns the principal of an AuthSession that is neither revoked nor idle.
func (s *Service) Authenticate(ctx context.Context, authSessionID uuid.UUID) (model.Principal, error) {
	user, lastUsedAt, err := s.store.GetAuthSessionUser(ctx, authSessionID)
	if model.HasErrorCode(err, model.CodeNotFound) {
		return model.Principal{}, model.ErrUnauthenticated
	}
	if err != nil {
		return model.Principal{}, err
	}

	now := s.clock.Now()
	idleDuration := now.Sub(lastUsedAt)
	if idleDuration >= model.AuthSessionIdleTimeout {
		return model.Principal{}, model.ErrUnauthenticated
	}
	if idleDuration >= authSessionUseResolution {
		err = s.store.MarkAuthSessionUsed(ctx, authSessionID, now)
	}
	return model.Principal{User: user, AuthSessionID: authSessionID}, err
}

// startAuthSession returns a token without an expiry, since only its AuthSession row expires.
func (s *Service) startAuthSession(ctx context.Context, store *storage.Store, user model.User) (Authentication, error) {
	now := s.clock.Now()
	session := model.AuthSession{ID: uuid.New(), UserID: user.ID, CreatedAt: now, LastUsedAt: now}
	if err := store.CreateAuthSession(ctx, session); err != nil {
		return Authentication{}, err
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: user.ID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.config.Secrets.JWTSecret))
	return Authentication{Token: token, User: user}, err
}

func (s *Service) hashPassword(password string) (string, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.config.Secrets.BcryptCost)
	return string(passwordHash), err
}

// simulatePasswordCheck takes as long as isPasswordCorrect, so that timing does not reveal an unknown address.
func (s *Service) simulatePasswordCheck(password string) {
	if isPasswordWithinLimits(password) {
		_, _ = s.hashPassword(password)
	}
}

// isPasswordCorrect checks the limits first, because bcrypt's comparison ignores bytes past the 72nd.
func isPasswordCorrect(passwordHash, password string) bool {
	return isPasswordWithinLimits(password) && bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}

func isPasswordWithinLimits(password string) bool {
	problems := model.FieldErrors{}
	problems.CheckPassword("password", password)
	return len(problems) == 0
}
