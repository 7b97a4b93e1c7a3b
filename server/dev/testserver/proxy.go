package testserver

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"
)

// Proxy forwards TCP from loopback to a service, so that a test can cut the
// server off from that service without stopping it.
type Proxy struct {
	// Address is the host and port to connect to.
	Address string

	mutex sync.Mutex
	// connected ends when the proxy is cut, which closes every open connection.
	connected context.Context
	cut       context.CancelFunc
}

// StartProxy forwards to targetAddress on targetNetwork until t ends.
func StartProxy(t testing.TB, targetNetwork, targetAddress string) *Proxy {
	listener := listenOnLoopback(t)
	proxy := &Proxy{Address: listener.Addr().String()}
	proxy.Restore()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Cut()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, targetNetwork, targetAddress)
		}
	}()
	return proxy
}

// Cut closes every connection, and each new one until Restore.
func (p *Proxy) Cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cut()
}

// Restore ends a cut.
func (p *Proxy) Restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connected, p.cut = context.WithCancel(context.Background())
}

func (p *Proxy) forwardConnection(client net.Conn, targetNetwork, targetAddress string) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.connected)
	p.mutex.Unlock()
	defer cancel()

	target, err := new(net.Dialer).DialContext(ctx, targetNetwork, targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	copyUntilClosed := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(destination, source)
	}
	go copyUntilClosed(target, client)
	go copyUntilClosed(client, target)
	<-ctx.Done()
}
