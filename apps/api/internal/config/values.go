package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
	"time"
	"unicode"
)

// minSecretLength keeps a copy of the database from being searched for addresses by brute force.
const minSecretLength = 16

// Address is a TCP listen address.
type Address string

// UnmarshalText accepts host:port.
func (a *Address) UnmarshalText(text []byte) error {
	if _, _, err := net.SplitHostPort(string(text)); err != nil {
		return fmt.Errorf("%q is not host:port, such as 127.0.0.1:8080", text)
	}
	*a = Address(text)
	return nil
}

// APIKey is a bearer token.
type APIKey string

// UnmarshalText drops the line break that a key read from a file ends with.
func (k *APIKey) UnmarshalText(text []byte) error {
	key := strings.TrimSpace(string(text))
	if strings.ContainsFunc(key, unicode.IsSpace) {
		return errors.New(`contains white space; expected the key alone, without "Bearer"`)
	}
	*k = APIKey(key)
	return nil
}

// Secret is an HMAC key.
type Secret string

// UnmarshalText requires minSecretLength bytes.
func (s *Secret) UnmarshalText(text []byte) error {
	if len(text) < minSecretLength {
		return fmt.Errorf("length is %d bytes; minimum is %d (generate one with: openssl rand -hex 32)", len(text), minSecretLength)
	}
	*s = Secret(text)
	return nil
}

// TrustedProxies lists the addresses and networks that may set X-Forwarded-For.
type TrustedProxies []string

// UnmarshalText accepts "none" or a comma-separated list.
func (p *TrustedProxies) UnmarshalText(text []byte) error {
	if string(text) == "none" {
		return nil
	}
	for entry := range strings.SplitSeq(string(text), ",") {
		entry = strings.TrimSpace(entry)
		_, prefixErr := netip.ParsePrefix(entry)
		if prefixErr != nil && net.ParseIP(entry) == nil {
			return fmt.Errorf(`%q is not an IP address or a CIDR network; without a proxy, set "none"`, entry)
		}
		*p = append(*p, entry)
	}
	return nil
}

func parsePositiveInteger(text string) (any, error) {
	number, err := strconv.Atoi(text)
	if err != nil || number < 1 {
		return nil, fmt.Errorf("%q is not a positive integer", text)
	}
	return number, nil
}

func parsePositiveDuration(text string) (any, error) {
	duration, err := time.ParseDuration(text)
	if err != nil || duration <= 0 {
		return nil, fmt.Errorf("%q is not a positive duration with a unit, such as 40s", text)
	}
	return duration, nil
}

// parseBaseURL does not quote text in its errors, because a URL can hold a credential.
func parseBaseURL(text string) (any, error) {
	parsed, err := url.Parse(text)
	if err != nil || parsed.Host == "" || parsed.Scheme != "http" && parsed.Scheme != "https" {
		return nil, errors.New("expected an http or https URL, such as http://127.0.0.1:11434/v1")
	}
	if strings.Contains(parsed.Path, "/chat/completions") {
		return nil, errors.New("expected the URL without /chat/completions, which the server appends")
	}
	return *parsed, nil
}
